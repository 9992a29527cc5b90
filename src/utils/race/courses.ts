import type { CourseType } from "@/types"

export const COURSE_LABELS: Record<CourseType, string> = {
  ROAD: "Road",
  TRAIL: "Trail",
  TRACK: "Track",
  CROSS_COUNTRY: "Cross-country",
  VIRTUAL: "Virtual",
}
