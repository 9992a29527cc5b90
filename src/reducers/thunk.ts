import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit"
import type { Services } from "@/services/createServices"

/** A thunk over the part of the state that it reads. */
export type Thunk<Result = Promise<void>, State = unknown> = ThunkAction<Result, State, Services, UnknownAction>
