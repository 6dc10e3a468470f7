import { screen } from "@testing-library/react-native";

const hosts = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");

/** The native views that an action gives new props or mounts. Only a render makes new props. */
export async function viewsRenderedBy(action) {
  const before = new Map(hosts().map((host) => [host, host.props]));
  await action();
  const rendered = hosts().filter((host) => before.get(host) !== host.props);
  return { rendered, mounted: rendered.filter((host) => !before.has(host)) };
}
