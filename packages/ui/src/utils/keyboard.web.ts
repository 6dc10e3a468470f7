// A browser reports no keyboard. It shrinks the page and reveals the focused input by itself.
export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from "react-native";
