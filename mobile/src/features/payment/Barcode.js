import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { pictureOf } from '../../shared/device/picture';
import { radius, space } from '../../shared/theme/palette';
import { themedStyles } from '../../shared/theme/styles';

// Scanners need black on white, whatever the theme.
const INK = '#000000';
const PAPER = '#ffffff';

const SHARED_MODULE_SIZE = 4;

/** The largest module that fits and is a whole number of the screen's pixels, so none is blurred. */
function moduleSize(room, modules) {
  const density = PixelRatio.get();
  return Math.max(1, Math.floor((room * density) / modules)) / density;
}

/** A drawing from `billBarcode`. Its `ref` has `toPng()`, which answers the picture's bytes. */
export function Barcode({ drawing: { path, width, height }, label, ref }) {
  const styles = useStyles();
  const svg = useRef(null);
  const [room, setRoom] = useState(width);
  const size = moduleSize(room, width);

  useImperativeHandle(ref, () => ({
    async toPng() {
      const bounds = { width: width * SHARED_MODULE_SIZE, height: height * SHARED_MODULE_SIZE };
      const base64 = await pictureOf(svg.current, bounds);
      return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    },
  }));

  return (
    <View style={styles.frame}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        <View testID="payment-barcode" accessible role="img" aria-label={label}>
          <Svg
            ref={svg}
            width={width * size}
            height={height * size}
            viewBox={`0 0 ${width} ${height}`}
          >
            <Rect width={width} height={height} fill={PAPER} />
            <Path d={path} fill={INK} shapeRendering="crispEdges" />
          </Svg>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    paddingVertical: space.l,
    backgroundColor: PAPER,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  room: { alignItems: 'center' },
}));
