import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_BACKUP_MEGABYTES,
  MAX_BILL_SERIES,
  MAX_MEMO_LENGTH,
  MAX_WEIGHT,
} from "@/constants/bounds";
import type { backupCopy, csvCopy } from "@/constants/copy/en/backup";
import type { BackupFault } from "@/lib/backup/invalid-backup";
import { groupDigits } from "@/lib/format/digits";
import type { Requirement } from "@/types/fields";

function requirement(must: Requirement): string {
  switch (must.kind) {
    case "whole":
      return `${groupDigits(must.min)}부터 ${groupDigits(must.max)}까지의 정수여야 해요`;
    case "type":
      return "형식이 맞지 않아요";
    case "oneOf":
      return `${must.values.join(", ")} 중 하나여야 해요`;
    case "date":
      return `${FIRST_YEAR}~${LAST_YEAR}년의 실제 날짜여야 해요`;
    case "instant":
      return `${FIRST_YEAR}~${LAST_YEAR}년의 실제 날짜와 시각이어야 해요`;
    case "time":
      return "21:00 같은 시각이어야 해요";
    case "weight":
      return `0부터 ${MAX_WEIGHT}까지 0.1 단위여야 해요`;
    case "someWeight":
      return "평일과 주말 비중이 모두 0일 수는 없어요";
    case "share":
      return "0.35처럼 0과 1 사이의 1% 단위여야 해요";
    case "memo":
      return `${MAX_MEMO_LENGTH}자 이하의 글이어야 해요`;
    case "twoCategories":
      return "서로 다른 두 카테고리여야 해요";
    case "receiptSign":
      return "금액이 0보다 커야 해요. 잔액 조정만 음수일 수 있어요";
  }
}

const LISTS = { expenses: "지출", transfers: "예산 이동", receipts: "받은 돈" };

function cause(fault: BackupFault): string {
  switch (fault.kind) {
    case "tooLarge":
      return `파일이 ${MAX_BACKUP_MEGABYTES}메가바이트보다 커요.`;
    case "notJson":
      return "파일이 중간에 잘렸거나 백업 형식이 아니에요.";
    case "notUtf8":
      return "글자 인코딩이 달라서 읽을 수 없어요.";
    case "notOurs":
      return "이 앱에서 만든 파일이 아니에요.";
    case "nothingReadable":
      return "복구 화면에서 저장한 파일인데, 읽을 수 있는 내용이 없어요.";
    case "version":
      return `이 앱은 버전 1만 읽을 수 있어요. 파일 버전: ${fault.found}.`;
    case "missing":
      return `“${fault.place}” 항목이 없어요.`;
    case "badValue":
      return `“${fault.place}” 값은 ${requirement(fault.must)}.${fault.found ? ` 지금 값: ${fault.found}.` : ""}`;
    case "repeated":
      return `“${fault.list}” 목록에 “${fault.id}” 기록이 두 번 있어요.`;
    case "unknownPeriod":
      return `파일에 없는 “${fault.id}” 기간의 기록이 있어요.`;
    case "openCount":
      return `진행 중인 기간은 하나여야 하는데 ${fault.count}개예요.`;
    case "openNotLast":
      return "진행 중인 기간이 가장 최근 기간이 아니에요.";
    case "reportOnOpen":
      return "진행 중인 기간에 결산이 들어 있어요.";
    case "endsBeforeStart":
      return `“${fault.id}” 기간이 시작일보다 먼저 끝나요.`;
    case "overlap":
      return `“${fault.id}” 기간과 “${fault.other}” 기간이 겹쳐요.`;
    case "shares":
      return `“${fault.id}” 기간은 여섯 카테고리 비율의 합이 100%가 아니에요.`;
    case "tooMany":
      return `“${fault.id}” 기간의 ${LISTS[fault.list]} 기록이 ${groupDigits(fault.most)}건을 넘어요.`;
    case "tooManySeries":
      return `반복하는 고정지출이 ${MAX_BILL_SERIES}개를 넘어요.`;
    case "outsidePeriod":
      return `“${fault.id}” 기록의 날짜(${fault.date})가 기간을 벗어나요.`;
    case "reportDisagrees":
      return `“${fault.id}” 기간의 결산이 기록과 맞지 않아요. 빠졌거나 바뀐 기록이 있어요.`;
    case "badRefund":
      return `돌려받은 돈 “${fault.id}” 기록이 원래 지출과 맞지 않아요.`;
    case "badSeries":
      return `고정지출 “${fault.id}” 기록이 납부 내역과 맞지 않아요.`;
  }
}

export const backup: typeof backupCopy = {
  title: "백업",
  about:
    "기록은 이 휴대폰에만 있어요. 가끔 파일로 내보내서 안전한 곳에 보관해 주세요.",
  overdue: "기록은 이 휴대폰에만 있는데, 최근 한 달 동안 백업한 적이 없어요.",

  export: "백업 내보내기",
  where: "파일을 어디에 저장할까요?",
  toFolder: "폴더에 저장",
  share: "공유하기",
  exportFailed: "내보내지 못했어요. 기록은 그대로예요.",
  leftOut: (periods) =>
    `읽을 수 없는 기간(${periods})만 빼고 모두 파일에 담았어요.`,
  exportAnywayTitle: "백업에 문제가 있어요",
  exportAnyway: "내보내기",
  wouldBeRefused: (why) =>
    `이대로는 다시 가져올 수 없어요. ${why} 파일에는 가져올 수 있게 고쳐서 담고, 앱의 기록은 그대로 둘게요.`,
  tooLargeToImport: `파일이 ${MAX_BACKUP_MEGABYTES}메가바이트를 넘어서 다시 가져올 수 없어요.`,

  makeRoom: "오래된 기간 지우고 공간 만들기",
  makeRoomTitle: "오래된 기간을 지울까요?",
  makeRoomBody: (count, range) =>
    `지난 기간 ${count}개(${range})를 이 휴대폰에서 지워요. 내보낸 파일에만 남으니 잘 저장됐는지 확인해 주세요. 오늘 쓸 수 있는 돈은 그대로예요.`,
  makeRoomYes: "지우기",
  roomMade: "오래된 기간을 지웠어요",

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

export const csv: typeof csvCopy = {
  export: "엑셀용 파일 내보내기",
  columns: [
    "날짜",
    "구분",
    "금액",
    "실제 부담액",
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
