import { useState } from 'react';
import Photo from '../Photo/Photo';
import PhotoViewer from '../PhotoViewer/PhotoViewer';
import Touchable from '../Touchable/Touchable';
import styles from './EnlargeablePhoto.styles';

/** One uncropped photo that a tap opens full screen. */
export default function EnlargeablePhoto({ photoKey, label }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        <Photo photoKey={photoKey} contentFit="contain" style={styles.photo} />
      </Touchable>
      {isOpen && (
        <PhotoViewer photos={[{ photoKey }]} initialIndex={0} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
