import { drawPictures } from "../art/drawPictures";

drawPictures();
