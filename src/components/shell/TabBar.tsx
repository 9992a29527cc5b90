import { Tabs } from "expo-router/js-tabs"
import type { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Icon from "@/components/ui/Icon"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

const TABS = [
  { route: "index", title: "Wall", icon: "view-grid-outline" },
  { route: "bests", title: "Bests", icon: "medal-outline" },
  { route: "stats", title: "Stats", icon: "chart-bar" },
] as const

const ICON_ROOM = 42
const LABEL_HEIGHT = 18

const TabBar = (): ReactElement => {
  const { isShort, isTablet, textScale } = useWindowClass()
  const { bottom } = useSafeAreaInsets()
  const isInline = isShort || isTablet
  const height = isInline ? Math.max(isShort ? 44 : 56, (LABEL_HEIGHT + 6) * textScale) : ICON_ROOM + LABEL_HEIGHT * textScale
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.colors.link,
        tabBarInactiveTintColor: theme.colors.textMuted,
        tabBarLabelPosition: isInline ? "beside-icon" : "below-icon",
        tabBarLabelStyle: { fontFamily: theme.fonts.medium, fontWeight: "normal", fontSize: theme.fontSizes.small },
        tabBarStyle: { height: height + bottom, borderTopWidth: 0, backgroundColor: theme.colors.card },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} size={26} color={String(color)} />,
          }}
        />
      ))}
    </Tabs>
  )
}

export default TabBar
