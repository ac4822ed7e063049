import { Column } from "@tackwake/mobile/src/design-system/Stack";
import { Root } from "@tackwake/mobile/src/shell/Root";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

const FIND_OPTIONS = { timeout: 20_000 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 400 } } };
const mounted = [];

afterEach(async () => {
  for (const { app } of mounted.splice(0)) {
    // Each of these holds a timer that would keep Jest running.
    await act(async () => {
      app.countdown.performAction("cancel");
      await app.accountActions.signOut();
    });
    app.queries.clear();
  }
});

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

/** Gives a size to each column that waits for one before it renders its content. */
export async function layOutScreen() {
  await act(async () =>
    screen.UNSAFE_getAllByType(Column).forEach(({ props }) => props.onLayout?.(LAYOUT_EVENT)),
  );
}

/** Lays a chart out, as a phone would, and returns the GeoJSON that reaches the native map, by source. */
export async function getMapSources(chartName) {
  await layOutScreen();
  await act(async () => fireEvent(screen.getByLabelText(chartName), "layout", LAYOUT_EVENT));
  await act(async () => fireEvent(screen.getByTestId("map-view"), "layout", LAYOUT_EVENT));
  const sources = screen.getByTestId("map-view").findAll(({ type }) => type === "MLRNGeoJSONSource");
  return Object.fromEntries(sources.map(({ props }) => [props.id, JSON.parse(props.data).features]));
}
