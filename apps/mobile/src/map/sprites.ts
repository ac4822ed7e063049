import boat from "../../assets/map/boat.png";
import gybe from "../../assets/map/gybe.png";
import tack from "../../assets/map/tack.png";
import turn from "../../assets/map/turn.png";

/** Distance fields, which MapLibre draws in any colour. Letters are pictures too: native text needs a glyph server. */
export const SPRITES = { boat, tack, gybe, turn };
