export function useNoticeToasts() {}
