import { and, avg, count, eq, gt, isNull, not, sql } from 'drizzle-orm';
import { matchesSearchQuery } from '../../db/conditions.js';
import { ApiError } from '../../errors.js';
import { companies } from '../companies/tables.js';
import { listReviews } from '../reviews/service.js';
import { reviews } from '../reviews/tables.js';
import { portalCompanySchema } from './schemas.js';

/** Every cause has the same error, so that a response does not reveal whether the slug or token ever existed. */
export function createUnavailableLinkError() {
  return new ApiError(404, 'link_unavailable', 'The slug or token matches nothing in an enabled portal');
}

function selectEnabledCompanies(db, condition) {
  const isVisible = not(reviews.hidden);
  const rating = db
    .select({
      averageStars: sql`round(${avg(reviews.stars)} filter (where ${isVisible}), 1)::float`.as('average_stars'),
      reviewCount: sql`(${count()} filter (where ${isVisible}))::int`.as('review_count'),
      hiddenReviewCount: sql`(${count()} filter (where ${reviews.hidden}))::int`.as('hidden_review_count'),
    })
    .from(reviews)
    .where(eq(reviews.companyId, companies.id))
    .as('rating');
  return db
    .select()
    .from(companies)
    .crossJoinLateral(rating)
    .where(and(eq(companies.portalEnabled, true), condition));
}

// Parsing drops every field that the public schema does not name.
function convertToPortalCompany(row) {
  return portalCompanySchema.parse({ ...row.companies, ...row.rating });
}

export async function searchCompanies({ db }, { query, cursor, limit }) {
  const rows = await selectEnabledCompanies(
    db,
    and(matchesSearchQuery(companies.searchText, query), gt(companies.slug, cursor)),
  )
    .orderBy(companies.slug)
    .limit(limit + 1);
  const items = rows.slice(0, limit).map(convertToPortalCompany);
  return { items, nextCursor: rows.length > limit ? items.at(-1).slug : null };
}

async function loadPortal(publicContext, condition) {
  const [row] = await selectEnabledCompanies(publicContext.db, condition);
  if (!row) throw createUnavailableLinkError();
  return { company: convertToPortalCompany(row), context: { ...publicContext, companyId: row.companies.id } };
}

/** Returns the public `company` and a `context` scoped to it. Throws a 404 unless its portal is enabled. */
export function loadPortalBySlug(publicContext, slug) {
  return loadPortal(publicContext, eq(companies.slug, slug));
}

/** Like `loadPortalBySlug`, for the company of the undeleted `record` of `entity` that satisfies `tokenCondition`. */
export async function loadPortalByToken(publicContext, entity, tokenCondition) {
  const { table, columns, toRecord } = entity;
  const [row] = await publicContext.db
    .select(columns)
    .from(table)
    .where(and(tokenCondition, isNull(table.deletedAt)));
  if (!row) throw createUnavailableLinkError();
  return { ...(await loadPortal(publicContext, eq(companies.id, row.companyId))), record: toRecord(row, null) };
}

export async function getCompanyProfile(publicContext, slug, pageQuery) {
  const { company, context } = await loadPortalBySlug(publicContext, slug);
  const { items, nextCursor } = await listReviews(context, { ...pageQuery, hidden: false });
  return { ...company, reviews: items, nextCursor };
}
