import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../../constants/theme';
import { pagesOf } from '../../../../domain/fileContent.js';
import { useFileUri } from '../../../../hooks/useFileUri';
import { FileViewer } from '../../../ui/FileViewer';
import { Picture } from '../../../ui/Picture';
import { Touchable } from '../../../ui/Touchable';

const HEIGHT = 124;
// A line of the paper is drawn this high, so that it can be read.
const LINE = 12;
const AROUND_MARK = 3;
// Which way, in the picture as stored, a line of its upright page runs.
const ALONG_LINE = { 0: [1, 0], 90: [0, -1], 180: [-1, 0], 270: [0, 1] };

/** Where a sheet starts so that `centre` points from its start lie in the middle of the frame, with no edge of it inside. */
const offset = (centre, sheet, frame) =>
  sheet < frame ? (frame - sheet) / 2 : Math.min(0, Math.max(frame - sheet, frame / 2 - centre));

function layOut({ width, ratio, place, turn }) {
  const isSideways = turn % 180 !== 0;
  const frame = isSideways ? { width: HEIGHT, height: width } : { width, height: HEIGHT };
  const across = [place.width, place.height * ratio];
  const [length, line] = isSideways ? across.reverse() : across;
  const legible = Math.min(LINE / line, (0.9 * width) / length);
  const sheetWidth = Math.max(legible, isSideways ? width / ratio : width);
  const sheetHeight = sheetWidth * ratio;
  // A value's label stands before it, so the value goes to the right of the frame.
  const shift = Math.max(0, 0.42 * width - (length * sheetWidth) / 2);
  const [dx, dy] = ALONG_LINE[turn].map((step) => step * shift);
  return {
    frame: { ...frame, transform: [{ rotate: `${turn}deg` }] },
    sheet: {
      width: sheetWidth,
      height: sheetHeight,
      left: offset((place.x + place.width / 2) * sheetWidth - dx, sheetWidth, frame.width),
      top: offset((place.y + place.height / 2) * sheetHeight - dy, sheetHeight, frame.height),
    },
  };
}

const markOf = ({ x, y, width, height }, sheet) => ({
  left: x * sheet.width - AROUND_MARK,
  top: y * sheet.height - AROUND_MARK,
  width: width * sheet.width + 2 * AROUND_MARK,
  height: height * sheet.height + 2 * AROUND_MARK,
});

/** The part of the page around `place`, upright, with each of `places` marked. A tap opens it whole. */
export function PlaceOnPaper({ file, turn = 0, places, place }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [ratio, setRatio] = useState(Math.SQRT2);
  const [isOpen, setIsOpen] = useState(false);
  const page = pagesOf([file])[place.page - 1];
  const stored = useFileUri(page?.uri ? null : page?.url);
  const uri = page?.uri ?? stored.uri;
  if (!page?.uri && !page?.url) return null;
  const { frame, sheet } = layOut({ width, ratio, place, turn });

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Touchable label={t('reading.viewPaper')} onPress={() => setIsOpen(true)} style={styles.card}>
        {uri && width > 0 ? (
          <View style={[styles.frame, frame]}>
            <View style={[styles.sheet, sheet]}>
              <Picture
                uri={uri}
                style={StyleSheet.absoluteFill}
                onLoad={({ source }) => setRatio(source.height / source.width)}
              />
              {places
                .filter((one) => one.page === place.page)
                .map((one, index) => (
                  <View
                    key={index}
                    style={[styles.mark, one === place && styles.chosen, markOf(one, sheet)]}
                  />
                ))}
            </View>
          </View>
        ) : null}
      </Touchable>
      {isOpen && (
        <FileViewer files={[file]} title={t('papers.pages')} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  frame: { flexShrink: 0 },
  sheet: { position: 'absolute' },
  mark: { position: 'absolute', borderWidth: 1, borderColor: colors.accent, borderRadius: 4 },
  chosen: { borderWidth: 2, backgroundColor: `${colors.accent}22` },
});
