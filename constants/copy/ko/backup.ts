import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_BACKUP_MEGABYTES,
  MAX_BILL_SERIES,
  MAX_MEMO_LENGTH,
  MAX_WEIGHT,
} from "@/constants/bounds";
import type { Copy } from "@/constants/copy";
import { inWords } from "@/constants/copy/messages";
import type { BackupFault } from "@/lib/backup/invalid-backup";
import { groupDigits } from "@/lib/format";
import type { Requirement } from "@/types/fields";

const requirement = inWords<Requirement>({
  whole: (must) =>
    `${groupDigits(must.min)}부터 ${groupDigits(must.max)}까지의 정수여야 해요`,
  type: "형식이 맞지 않아요",
  oneOf: "이 앱에서 쓰는 값이 아니에요",
  date: `${FIRST_YEAR}~${LAST_YEAR}년의 실제 날짜여야 해요`,
  instant: `${FIRST_YEAR}~${LAST_YEAR}년의 실제 날짜와 시각이어야 해요`,
  time: "21:00 같은 시각이어야 해요",
  weight: `0부터 ${MAX_WEIGHT}까지 0.1 단위여야 해요`,
  someWeight: "평일과 주말 배수가 모두 0일 수는 없어요",
  share: "0.35처럼 0과 1 사이의 1% 단위여야 해요",
  memo: `${MAX_MEMO_LENGTH}자 이하의 글이어야 해요`,
  twoCategories: "서로 다른 두 카테고리여야 해요",
});

/** The file's names for its parts, which are English. */
const NAMES: Record<string, string> = {
  settings: "설정",
  periods: "기간",
  expenses: "지출",
  waitingBills: "예정 지출",
  billSeries: "고정지출",
  transfers: "예산 이동",
  receipts: "받은 돈",
  dayLimits: "하루 한도",
  categoryBudgets: "카테고리 비율",
  reports: "결산",
  date: "날짜",
  startDate: "시작일",
  nextIncomeDate: "들어오는 날",
  amount: "금액",
  category: "카테고리",
  method: "결제 수단",
  memo: "메모",
};

const named = (place: string): string =>
  place
    .split(" ")
    .map((part) =>
      part.startsWith("#") ? `${part.slice(1)}번째` : (NAMES[part] ?? "항목")
    )
    .join(" ");

const quoted = (found = ""): string =>
  /^[^a-z]+$/i.test(found) ? ` (${found})` : "";

const cause = inWords<BackupFault>({
  tooLarge: `파일이 ${MAX_BACKUP_MEGABYTES}메가바이트보다 커요.`,
  notJson: "파일이 중간에 잘렸거나 백업 형식이 아니에요.",
  notUtf8: "글자 인코딩이 달라서 읽을 수 없어요.",
  notOurs: "이 앱에서 만든 파일이 아니에요.",
  nothingReadable: "복구 화면에서 저장한 파일인데, 읽을 수 있는 내용이 없어요.",
  version: ({ found }) => `이 앱에서 읽을 수 없는 버전이에요${quoted(found)}.`,
  missing: ({ place }) => `“${named(place)}” 값이 없어요.`,
  badValue: ({ place, must, found }) =>
    `“${named(place)}” 값은 ${requirement(must)}${quoted(found)}.`,
  repeated: ({ list }) => `같은 ${named(list)} 기록이 두 번 있어요.`,
  unknownPeriod: "어느 기간에도 속하지 않는 기록이 있어요.",
  openCount: ({ count }) => `진행 중인 기간은 하나여야 하는데 ${count}개예요.`,
  openNotLast: "진행 중인 기간이 가장 최근 기간이 아니에요.",
  reportOnOpen: "진행 중인 기간에 결산이 들어 있어요.",
  endsBeforeStart: "시작일보다 먼저 끝나는 기간이 있어요.",
  overlap: "서로 겹치는 기간이 있어요.",
  shares: "카테고리 비율의 합이 100%가 아닌 기간이 있어요.",
  tooMany: ({ list, most }) =>
    `한 기간의 ${named(list)} 기록이 ${groupDigits(most)}건을 넘어요.`,
  tooManySeries: `고정지출이 ${MAX_BILL_SERIES}개를 넘어요.`,
  outsidePeriod: ({ date }) => `기간을 벗어난 기록이 있어요 (${date}).`,
  reportDisagrees: "결산과 기록이 맞지 않아요. 빠졌거나 바뀐 기록이 있어요.",
  badRefund: "돌려받은 돈이 원래 지출과 맞지 않아요.",
  badSeries: "고정지출이 납부 내역과 맞지 않아요.",
});

export const backup: Copy["backup"] = {
  title: "백업",
  about:
    "기록은 이 휴대폰에만 있어요. 가끔 파일로 내보내서 안전한 곳에 보관해 주세요.",
  overdue: "기록은 이 휴대폰에만 있는데, 최근 한 달 동안 백업한 적이 없어요.",

  export: "백업 내보내기",
  where: "파일을 어디에 저장할까요?",
  whereHint: "문서 폴더를 골라 주세요. 다운로드 폴더에는 저장할 수 없어요.",
  toFolder: "폴더에 저장",
  share: "공유하기",
  exportFailed: "내보내지 못했어요. 기록은 그대로예요.",
  lacks: "읽을 수 있는 기록은 모두 파일에 담았어요.",
  keptQuestion: {
    title: "파일을 저장했나요?",
    body: "어딘가에 저장하거나 보낸 경우에만 백업한 것으로 기록해요.",
    yes: "저장했어요",
  },
  tooLargeToImport: `파일이 ${MAX_BACKUP_MEGABYTES}메가바이트를 넘어서 다시 가져올 수 없어요.`,

  import: "백업 가져오기",
  unreadableFile: "파일을 읽지 못했어요. 기록은 그대로예요.",
  noRoomToImport:
    "저장 공간이 모자라서 가져오지 못했어요. 기록은 그대로예요. 먼저 내보내고, 모든 데이터를 삭제한 뒤 가져와 주세요.",
  imported: "백업을 가져왔어요",
  invalid: (why) => `올바른 백업 파일이 아니에요. ${why}`,
  cause,

  confirmTitle: "이 백업을 가져올까요?",
  confirmYes: "가져오기",
  holds: (periods, expenses, since) =>
    `${since}부터 기간 ${periods}개, 지출 ${groupDigits(expenses)}건이 들어 있어요.`,
  replaces: (periods, since) =>
    `지금 앱에 있는 설정과 ${since}부터 오늘까지의 기록(기간 ${periods}개)은 모두 지워져요. 되돌릴 수 없어요.`,
  replacesUnreadable:
    "아직 읽을 수 있는 기록까지, 앱에 저장된 내용이 모두 지워져요. 되돌릴 수 없어요.",
  replacesNothing: "앱이 비어 있어서 지워지는 기록은 없어요.",
};

export const csv: Copy["csv"] = {
  export: "엑셀용 파일 내보내기",
  columns: [
    "날짜",
    "구분",
    "금액",
    "원래 금액",
    "카테고리",
    "결제 수단",
    "메모",
  ],
  types: {
    spent: "지출",
    bill: "고정지출",
    income: "수입",
    refund: "돌려받은 돈",
    correction: "잔액 조정",
  },
};
