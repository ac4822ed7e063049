import { Root } from "@tackwake/mobile/src/shell/Root";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

const FIND_OPTIONS = { timeout: 20_000 };
const mounted = [];

afterEach(() => mounted.splice(0).forEach(({ app }) => app.queries.clear()));

export async function mountApp(phone) {
  mounted.push(phone);
  render(<Root runtime={phone.app} />);
  await screen.findByLabelText("Start", {}, FIND_OPTIONS);
}

export async function expectText(text) {
  expect(await screen.findAllByText(text, {}, FIND_OPTIONS)).not.toHaveLength(0);
}

export async function tapControl(name, role = "button") {
  const [control] = await screen.findAllByRole(role, { name, disabled: false }, FIND_OPTIONS);
  await act(async () => fireEvent.press(control));
}

/** Lays a chart out, as a phone would, and returns the GeoJSON that reaches the native map, by source. */
export async function getMapSources(chartName) {
  const layout = { nativeEvent: { layout: { width: 390, height: 400 } } };
  await act(async () => fireEvent(screen.getByLabelText(chartName), "layout", layout));
  await act(async () => fireEvent(screen.getByTestId("map-view"), "layout", layout));
  const sources = screen.getByTestId("map-view").findAll(({ type }) => type === "MLRNGeoJSONSource");
  return Object.fromEntries(sources.map(({ props }) => [props.id, JSON.parse(props.data).features]));
}
