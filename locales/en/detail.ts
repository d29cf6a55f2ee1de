import type { Messages } from '@/locales/ko';

import { commonMessages } from './common';
import { formatQuantity } from './plural';

export const detailMessages: Messages['detail'] = {
  title: 'Certification',
  share: 'Share',
  shareFailed: 'Could not share',
  copyNumber: 'Copy certification number',
  copyModel: (model) => `Copy ${model}`,
  copied: (text) => `Copied ${text}`,
  copyFailed: 'Could not copy',
  openOfficialRecord: 'View official record',

  facts: 'Registration',
  missingValue: 'Not provided',
  fields: {
    certNumber: 'Certification number',
    company: 'Company',
    manufacturer: 'Manufacturer',
    country: 'Country of origin',
    category: 'Category',
    agencyCategory: 'Agency category',
    certDate: 'Certification date',
    status: 'Status',
    collectedAt: 'Collected',
  },

  derivedModels: (count) => formatQuantity(count, 'derived model'),
  revisions: 'Revisions',
  currentRevision: 'This record',
  activeRevision: 'Conforming',
  related: 'Possibly related',
  relatedExplanation: 'The other agency lists the same company and model.',

  staleCopy: {
    offline: 'Offline, showing the last loaded copy',
    failed: 'Could not refresh, showing the last loaded copy',
    unlisted: 'This is the copy that you saved.',
  },

  agencyStatus: (text) => `Agency wording: ${text}`,
  lastChecked: (time) => `Last checked: ${time}`,
  fromFile: 'From a file that the agency published. It may have changed since.',
  activeStatuses: { RRA: 'Listed by RRA', KC: 'Conforming' },
  statuses: commonMessages.statusReasons,
  statusExplanations: {
    amended: 'The models, manufacturer or country changed after the record was first collected.',
    expired: 'Products made before it expired may still carry this number.',
    sanctioned: 'The agency ordered a correction or a hearing, or suspended use of the mark.',
    unknown: 'Check the official record.',
    revoked: 'The agency revoked this certification, or it lost its effect.',
    surrendered: 'The company gave up this certification.',
  },

  recall: {
    title: 'This product was recalled',
    otherRevisionTitle: 'Another revision was recalled',
    otherRevisionMessage: 'It may be a different product. Compare the model names.',
    types: {
      ordered: 'Ordered recall',
      recommended: 'Recommended recall',
      voluntary: 'Voluntary recall',
    },
    fields: {
      modelName: 'Recalled model',
      defect: 'Defect',
      hazard: 'Hazard',
      remedy: 'What to do',
    },
    missingRemedy: 'Read the recall notice, or ask the seller.',
    appliesDespiteStatus: 'The recall above applies despite this status.',
    openNotice: 'View recall notice',
  },
};
