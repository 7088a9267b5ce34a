export function useActionReminders() {}
