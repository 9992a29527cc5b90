import { useIsFocused } from "expo-router"
import { useEffect, type ReactElement } from "react"
import { StyleSheet, TextInput, View } from "react-native"
import Icon from "@/components/ui/Icon"
import IconButton from "@/components/ui/IconButton"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectAllBibs, selectSearch, selectUnit } from "@/reducers/selectors"
import { searchChanged } from "@/reducers/wallSlice"
import theme from "@/theme"
import { searchTextOf } from "@/utils/wall/search"

const { colors } = theme
const LONGEST_SEARCH = 200

const SearchBox = (): ReactElement => {
  const dispatch = useAppDispatch()
  const search = useAppSelector(selectSearch)
  const bibs = useAppSelector(selectAllBibs)
  const unit = useAppSelector(selectUnit)
  const { hasLargeText } = useWindowClass()
  const close = (): unknown => dispatch(searchChanged(null))
  useAndroidBack(close, useIsFocused())

  // While the keyboard rises, so that the first key is as quick as the rest.
  useEffect(() => {
    const timer = setTimeout(() => bibs.forEach((bib) => searchTextOf(bib, unit)))
    return () => clearTimeout(timer)
  }, [bibs, unit])

  return (
    <View style={styles.box}>
      {!hasLargeText && <Icon name="magnify" size={20} color={colors.textMuted} />}
      <TextInput
        aria-label="Search bibs"
        placeholder={hasLargeText ? "Search" : "Race, place, year…"}
        placeholderTextColor={colors.textMuted}
        value={search}
        onChangeText={(text) => dispatch(searchChanged(text))}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && close()}
        maxLength={LONGEST_SEARCH}
        autoFocus={!search}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={styles.input}
      />
      <IconButton icon="close" label="Close search" color={colors.text} onPress={close} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    borderRadius: theme.radii.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: theme.fonts.regular,
    fontSize: theme.fontSizes.body,
    color: colors.text,
  },
})

export default SearchBox
