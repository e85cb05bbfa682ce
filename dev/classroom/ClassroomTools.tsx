export function ClassroomTools() {
  return null;
}
