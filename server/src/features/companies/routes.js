import { membershipSchema } from '../auth/schemas.js';
import { assertWeekStartKeepsOvertime } from '../payrollRuns/weekStartChange.js';
import { createCompany } from './registration.js';
import { companySchema, createCompanySchema, updateCompanySchema } from './schemas.js';
import { getCompany, updateCompanyProfile } from './service.js';

export const companyRoutes = [
  {
    method: 'post',
    path: '/companies',
    operationId: 'createCompany',
    summary: 'Creates a company owned by the signed-in user',
    access: 'user',
    body: createCompanySchema,
    status: 201,
    response: membershipSchema,
    handle: (context, { body }) => createCompany(context, body),
  },
  {
    method: 'get',
    path: '/company',
    operationId: 'getCompany',
    summary: "Returns the member's company",
    access: 'member',
    response: companySchema,
    handle: getCompany,
  },
  {
    method: 'patch',
    path: '/company',
    operationId: 'updateCompany',
    summary: 'Changes the given fields of the company profile',
    access: 'admin',
    body: updateCompanySchema,
    response: companySchema,
    mutate: async (context, { body }) => {
      await assertWeekStartKeepsOvertime(context, body.weekStartsOn);
      return updateCompanyProfile(context, body);
    },
  },
];
