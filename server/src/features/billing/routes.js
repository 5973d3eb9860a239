import { z } from '@hono/zod-openapi';
import { TEAM_PRODUCT_ID, TOPUP_PRODUCT_ID } from '@truckside/domain/plans';
import { longTextSchema } from '../../http/schemas.js';
import { companySchema } from '../companies/schemas.js';
import { recordPurchase } from './service.js';

export const billingRoutes = [
  {
    method: 'post',
    path: '/billing/purchases',
    operationId: 'recordPurchase',
    summary: "Verifies a store receipt and raises the company's limits, once for each receipt",
    access: 'admin',
    body: z.object({ productId: z.enum([TEAM_PRODUCT_ID, TOPUP_PRODUCT_ID]), receipt: longTextSchema.min(1) }),
    response: companySchema,
    handle: (context, { body }) => recordPurchase(context, body),
  },
];
