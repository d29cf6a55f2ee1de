import { MAX_EXPORT_ROW_COUNT } from '@/domain/csv';
import { formatCount } from '@/domain/numberFormat';

export const exportMessages = {
  savedRecords: '저장한 기록 내보내기',
  searchResults: '검색 결과 내보내기',
  failed: '내보내지 못했어요. 다시 시도해 주세요.',
  truncated: {
    title: `파일에는 처음 ${formatCount(MAX_EXPORT_ROW_COUNT)}건만 담겨요`,
    message: '나머지는 필터로 나눠서 내보내 주세요.',
  },
  activeStatuses: { RRA: '등록', KC: '적합' },
  columns: {
    source: '출처',
    certNumber: '인증번호',
    productName: '제품명',
    modelName: '모델명',
    derivedModels: '파생 모델',
    company: '업체',
    manufacturer: '제조사',
    country: '제조국',
    category: '분야',
    certDate: '인증일',
    status: '상태',
    recall: '리콜',
    note: '메모',
    savedDate: '저장일',
    officialUrl: '공식 기록',
  },
};
