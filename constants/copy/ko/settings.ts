import type { settingsCopy } from "@/constants/copy/en/settings";

export const settings: typeof settingsCopy = {
  title: "설정",

  plan: "계획",
  weekdayWeight: "평일 비중",
  weekendWeight: "주말 비중",
  weights: "평일과 주말",
  weightsHint:
    "평일 1, 주말 1.5면 주말 하루 한도가 평일의 1.5배예요. 0이면 그날 한도는 0원이에요.",
  changePlan: "계획 바꾸기",
  replayCoach: "예산 코치 다시 하기",
  replayHint: "시작 잔액과 카테고리 비율도 여기서 고쳐요.",
  planSaved: "계획을 저장했어요",
  samples: { today: "오늘 한도", weekday: "다음 평일", weekend: "다음 주말" },
  limitNow: (limit) => `바꾸기 전 오늘 한도는 ${limit}이에요.`,
  limitsOfZero: "쓸 돈이 남지 않아서 월급날까지 한도가 0원이 돼요.",
  pastStays: "지난 날의 한도는 바뀌지 않아요.",

  language: "언어",
  languages: { phone: "휴대폰 설정", ko: "한국어", en: "영어" },

  reminder: "알림",
  remindMe: "지출 기록 알림 받기",
  reminderHint:
    "그날 지출을 그날 기록했다면 알리지 않아요. 받은 돈과 반복되는 고정지출은 치지 않아요.",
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
  deleteAll: "모든 데이터 삭제",
  deleteQuestion: {
    title: "모든 데이터를 삭제할까요?",
    body: "모든 기간과 지출, 설정이 이 휴대폰에서 지워져요. 되돌릴 수 없어요.",
    yes: "모두 삭제",
    isDestructive: true,
    typed: "삭제",
  },
};
