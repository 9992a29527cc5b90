import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import ChipGroup from "@/components/ui/ChipGroup"
import ChoiceChip from "@/components/ui/ChoiceChip"
import { COURSE_TYPES, type CourseType } from "@/types"
import { COURSE_LABELS } from "@/utils/race/courses"

const CourseField = ({
  race: { form, change, scroll },
  onChosen,
}: {
  race: RaceFormState
  onChosen: () => void
}): ReactElement => {
  const chosen = useWatch({ control: form.control, name: "courseType" })

  const choose = (courseType: CourseType): void => {
    change({ courseType, isCoursePicked: true })
    onChosen()
  }

  return (
    <ChipGroup ref={scroll.mark("courseType")} label="Course">
      {COURSE_TYPES.map((option) => (
        <ChoiceChip key={option} label={COURSE_LABELS[option]} isChosen={option === chosen} onPress={() => choose(option)} />
      ))}
    </ChipGroup>
  )
}

export default CourseField
