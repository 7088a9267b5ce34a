export function useMatterDirectory() {}
