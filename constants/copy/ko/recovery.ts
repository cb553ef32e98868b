import type { recoveryCopy } from "@/constants/copy/en/recovery";
import { groupDigits } from "@/lib/format/digits";
import type { Loss } from "@/lib/recovery/remains";

import { dates } from "./formats";

function loss(lost: Loss): string {
  switch (lost.kind) {
    case "period":
      return `${dates.range(lost.range)} 기간은 읽을 수 없어서 사라져요.`;
    case "partOfPeriod": {
      const gone =
        lost.lost === undefined
          ? "손상된 부분의 기록은"
          : `손상된 기록 ${lost.lost}건은`;
      return `${dates.range(lost.range)} 기간이 일부 손상됐어요. ${gone} 사라지고, 지출 ${groupDigits(lost.kept)}건은 남아요.`;
    }
    case "history":
      return "지난 기간 일부는 읽을 수 없어서 사라져요.";
    case "plan":
      return "이번 기간의 잔액, 날짜, 목표 중 읽지 못한 값은 어림해서 채워요. 설정에서 확인한 뒤 잔액을 맞춰 주세요.";
    case "settings":
      return "읽지 못한 설정은 처음 값으로 돌아가요.";
  }
}

export const recovery: typeof recoveryCopy = {
  title: "복구",
  heading: "기록을 열지 못했어요",
  faults: {
    readFailed:
      "휴대폰이 기록을 읽지 못했어요. 다시 시도하면 열릴 때가 많아요.",
    damaged: "일부가 손상됐거나 없어졌어요.",
    newerFormat:
      "더 새로운 버전에서 저장한 기록이에요. 앱을 업데이트해 주세요.",
    vanished: "이 휴대폰에 있던 기록을 찾을 수 없어요.",
  },
  untouched: "직접 고르기 전에는 아무것도 바꾸지 않아요.",
  stillUnreadable: "여전히 열리지 않아요.",
  salvage: "남은 내용을 파일로 저장",
  reset: "모두 지우고 새로 시작",

  keep: "읽을 수 있는 기록 살리기",
  keepTitle: "읽을 수 있는 기록을 살릴까요?",
  keepYes: "살리기",
  keeps: (periods, expenses, since) =>
    `${since}부터 기간 ${periods}개, 지출 ${groupDigits(expenses)}건이 남아요.`,
  loss,
  nothingLost: "사라지는 기록은 없어요.",
  nothingReadable:
    "읽을 수 있는 기록이 없어요. 백업을 가져오거나 새로 시작해 주세요.",

  stillWorks: "앱은 계속 쓸 수 있어요",
  allReadable: "모든 기간을 읽을 수 있어요.",
  historyUnreadable: (periods) => `읽지 못한 지난 기간이 있어요: ${periods}.`,
  drop: "그 기간만 지우기",
  dropTitle: "읽지 못한 기간을 지울까요?",
  dropBody: (periods) =>
    `${periods} 기간을 지워요. 다른 기간과 오늘 쓸 수 있는 돈은 그대로예요.`,
  open: "복구 방법 보기",

  crashHeading: "화면을 보여 주지 못했어요",
  crashBody: "기록은 그대로예요.",
};
