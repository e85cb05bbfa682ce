export type AttendanceParams = {
  AttendanceSession: { sessionId: string };
  AttendanceRegister: { courseId: string };
};
