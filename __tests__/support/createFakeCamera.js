import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createSolidPng } from './createFakeImages';

/** Returns the `Camera` component and `camera`, through which a test drives it. */
export function createFakeCamera(files) {
  const camera = {
    /** The mounted Camera's props, or null. */
    props: null,
    capturePhoto: jest.fn(async () => files.addCacheFile('photo.png', createSolidPng())),
    captureCenterPng: jest.fn(async (sizePx) => createSolidPng({ width: sizePx, height: sizePx })),
  };

  const setProps = (props) => Object.assign(camera, { props });

  function Camera({ ref, ...props }) {
    const { onReady } = props;
    useImperativeHandle(ref, () => camera, []);
    useEffect(() => onReady(), [onReady]);
    useEffect(() => {
      setProps(props);
      return () => setProps(null);
    });
    return <View testID="viewfinder" />;
  }

  return { Camera, camera };
}
