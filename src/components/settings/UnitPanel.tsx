import type { ReactElement } from "react"
import AppText from "@/components/ui/AppText"
import Panel from "@/components/ui/Panel"
import Segments from "@/components/ui/Segments"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { selectUnit } from "@/reducers/selectors"
import { switchUnit } from "@/reducers/settingsSlice"
import { UNITS } from "@/types"
import { UNIT_LABELS } from "@/utils/race/distances"

const UnitPanel = (): ReactElement => {
  const dispatch = useAppDispatch()
  const unit = useAppSelector(selectUnit)
  return (
    <Panel>
      <AppText variant="strong">Unit</AppText>
      <Segments options={UNITS} labels={UNIT_LABELS} chosen={unit} onChoose={(next) => void dispatch(switchUnit(next))} />
    </Panel>
  )
}

export default UnitPanel
