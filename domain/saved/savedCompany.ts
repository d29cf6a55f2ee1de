/** A company kept on the device, with what the user had seen of it at the last visit. */
import { z } from 'zod';

import type { CertificationItem, CompanyItem } from '@/integrations/api/generated';

export const MAX_SAVED_COMPANIES = 100;

export const savedCompanySchema = z.object({
  companyId: z.string(),
  name: z.string(),
  savedAt: z.iso.datetime(),
  totalCount: z.int(),
  lastCertDate: z.iso.date(),
  lastSeenCount: z.int(),
  lastSeenAt: z.iso.datetime(),
});

export type SavedCompany = z.infer<typeof savedCompanySchema>;

export function createSavedCompany(company: CompanyItem, now: Date): SavedCompany {
  return {
    companyId: company.id,
    name: company.name,
    savedAt: now.toISOString(),
    totalCount: company.totalCount,
    lastCertDate: company.lastCertDate,
    lastSeenCount: company.totalCount,
    lastSeenAt: now.toISOString(),
  };
}

export function applyCompanyLookup(
  saved: SavedCompany,
  { name, totalCount, lastCertDate }: CompanyItem,
): SavedCompany {
  return { ...saved, name, totalCount, lastCertDate };
}

export function applyCompanyVisit(
  saved: SavedCompany,
  company: CompanyItem,
  now: Date,
): SavedCompany {
  return { ...createSavedCompany(company, now), savedAt: saved.savedAt };
}

export function countNewRecords({ totalCount, lastSeenCount }: SavedCompany): number {
  return Math.max(0, totalCount - lastSeenCount);
}

/** Includes imported records, as `countNewRecords` does. */
export function isUnseenRecord(
  { collectedAt }: CertificationItem,
  { lastSeenAt }: SavedCompany,
): boolean {
  return Date.parse(collectedAt) > Date.parse(lastSeenAt);
}
