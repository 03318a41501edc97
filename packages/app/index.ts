// First, because it defines the background location task.
import "./src/services/recording";
import "expo-router/entry";
