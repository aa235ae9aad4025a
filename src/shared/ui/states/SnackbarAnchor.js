import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { snackbarAnchored } from '../../state/snackbar';

/** A child of a screen's root View. While the screen has focus, the snackbar shows at its bottom. */
export function SnackbarAnchor(viewProps) {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const [layout, setLayout] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (layout) dispatch(snackbarAnchored(layout.y + layout.height - bottom));
    }, [layout, bottom, dispatch]),
  );

  return <View {...viewProps} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} />;
}
