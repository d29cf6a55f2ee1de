import type { CertificationItem } from '@/integrations/api/generated';

/** The model leads, because a product name is often a legal class name. */
export function getRecordTitle(record: CertificationItem): string {
  return record.modelName || record.productName || record.certNumber;
}

/** Returns the product name, or null when it is missing or already serves as the title. */
export function getRecordSubtitle(record: CertificationItem): string | null {
  return record.modelName && record.productName ? record.productName : null;
}
