import { formatCount } from '@/domain/numberFormat';
import { MAX_NOTE_LENGTH } from '@/domain/saved/note';
import { MAX_SAVED_COMPANIES } from '@/domain/saved/savedCompany';
import { MAX_SAVED_RECORDS } from '@/domain/saved/savedRecord';

export const savedMessages = {
  manage: '정리하기',
  noLongerListed: '목록에서 제외됨',
  changes: {
    recalled: '저장한 뒤 리콜됐어요',
    statusChanged: '저장한 뒤 상태가 바뀌었어요',
  },
  newSinceLastVisit: (count: number) => `새 기록 ${formatCount(count)}`,
  records: {
    segment: '기록',
    save: '기록 저장',
    unsave: '기록 저장 해제',
    saved: '기록을 저장했어요',
    removed: '기록을 삭제했어요',
    limitReached: `기록은 ${MAX_SAVED_RECORDS}개까지 저장할 수 있어요. 먼저 하나를 삭제해 주세요.`,
    emptyTitle: '아직 저장한 항목이 없어요',
    emptyMessage: '기록에서 북마크를 눌러 보세요.',
    emptyAction: '인증 찾아보기',
  },
  companies: {
    segment: '업체',
    save: '업체 저장',
    unsave: '업체 저장 해제',
    saved: '업체를 저장했어요',
    removed: '업체를 삭제했어요',
    limitReached: `업체는 ${MAX_SAVED_COMPANIES}곳까지 저장할 수 있어요. 먼저 하나를 삭제해 주세요.`,
    emptyTitle: '아직 저장한 업체가 없어요',
    emptyMessage: '업체 분석에서 북마크를 누르면\n새 기록을 여기서 알려드려요.',
    emptyAction: '업체 찾아보기',
  },
  note: {
    title: '메모',
    add: '메모 추가',
    edit: '메모 수정',
    empty: '아직 메모가 없어요',
    placeholder: '기억해 둘 내용을 적어 보세요',
    privacy: '메모는 이 기기에만 저장돼요',
    tooLong: `메모는 ${MAX_NOTE_LENGTH}자까지 쓸 수 있어요`,
    save: '메모 저장',
    openDetail: '상세 보기',
    discardQuestion: '고친 내용을 버릴까요?',
    discard: '버리기',
    keepEditing: '계속 쓰기',
  },
};
