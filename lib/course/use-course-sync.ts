// PENDING(course)
export function useCourseSync(): void {}
