import "@expo/metro-runtime"
// These two start the workers that find images and open the database, which then run while the screens' code loads.
import "@/files/imageAddresses.web"
import "@/store/firstThumbnails.web"
import "expo-router/entry"
