import type { Copy } from "@/constants/copy";

import type { PayWords } from "./formats";

export const settings = ({ payday }: PayWords): Copy["settings"] => ({
  title: "설정",

  plan: "계획",
  weekdayWeight: "평일 배수",
  weekendWeight: "주말 배수",
  weights: "평일과 주말",
  weightsHint: "1과 1.5로 두면 주말 한도가 평일의 1.5배예요.",
  holidaysAsWeekend: "공휴일도 주말처럼 계산",
  changePlan: "계획 바꾸기",
  replayCoach: "예산 코치 다시 하기",
  planSaved: "계획을 저장했어요",
  samples: { today: "오늘 한도", weekday: "다음 평일", weekend: "다음 주말" },
  limitNow: (limit) => `바꾸기 전 오늘 한도는 ${limit}이에요.`,
  limitsOfZero: `쓸 돈이 남지 않아서 ${payday}까지 한도가 0원이 돼요.`,
  language: "언어",
  languages: { phone: "휴대폰 설정", ko: "한국어", en: "English" },
  look: "화면",
  theme: "테마",
  themes: { dark: "어둡게", light: "밝게", phone: "휴대폰 설정" },
  reminder: "알림",
  remindMe: "지출 기록 알림 받기",
  reminderHint: "지출을 기록한 날에는 알리지 않아요.",
  reminderTime: "알림 시각",
  reminderTrouble: {
    noPermission: "이 앱의 알림이 꺼져 있어요. 휴대폰 설정에서 켜 주세요.",
    notScheduled: "알림을 예약하지 못했어요. 껐다가 다시 켜 주세요.",
  },
  openSystemSettings: "휴대폰 설정 열기",
  needsPhone: "알림은 휴대폰 앱에서만 받을 수 있어요.",
  notification: {
    channel: "매일 기록 알림",
    title: "오늘 쓴 돈이 있나요?",
    body: "지금 적어 두면 내일 한도가 정확해져요.",
  },

  privacy: "내 데이터",
  privacyBody:
    "가입도, 광고도, 인터넷 연결도 없어요. 직접 내보내지 않는 한 기록은 휴대폰 밖으로 나가지 않아요.",
  dataSafe: "브라우저가 저장 공간을 정리해도 기록은 지워지지 않아요.",
  dataAtRisk:
    "공간이 부족하거나 일주일 넘게 열지 않으면 브라우저가 기록을 지울 수 있어요. 홈 화면에 설치하고 가끔 백업해 주세요.",
  deleteAll: "모든 데이터 삭제",
  deleteQuestion: {
    title: "모든 데이터를 삭제할까요?",
    body: "모든 기간과 지출, 설정이 이 휴대폰에서 지워져요. 되돌릴 수 없어요.",
    yes: "모두 삭제",
    isDestructive: true,
    typed: "삭제",
  },
});
