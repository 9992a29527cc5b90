import { useDispatch, useSelector } from "react-redux"
import type { RootState } from "@/reducers/rootReducer"
import type { AppDispatch } from "@/store/createAppStore"

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
export const useAppSelector = useSelector.withTypes<RootState>()
