/** Phones activate every role by themselves. */
export function pressOnSpace(_onPress: () => void): object {
  return {};
}
