import { SAMPLES } from '../samples/index.js';

const sampleOptions = SAMPLES.map(({ name }) => [name, name]);

/** Only the preview has a camera that shows samples. */
export const CAMERA_SAMPLE_CHOICE = {
  title: 'Camera shows',
  name: 'sampleName',
  options: [[null, 'Sample of the mode'], ...sampleOptions],
};

export const GALLERY_SAMPLE_CHOICE = {
  title: 'Gallery import returns',
  name: 'gallerySampleName',
  options: [[null, 'A file of this device'], ...sampleOptions],
};

export const FAULT_CHOICES = [
  {
    title: 'Network',
    name: 'isOffline',
    options: [
      [false, 'Online'],
      [true, 'Offline'],
    ],
  },
  {
    title: 'Camera permission',
    name: 'cameraPermission',
    options: [
      ['granted', 'Allowed'],
      ['undetermined', 'Not asked'],
      ['denied', 'Denied'],
    ],
  },
  {
    title: 'Camera',
    name: 'hasCameraError',
    options: [
      [false, 'Works'],
      [true, 'Fails to start'],
    ],
  },
  {
    title: 'AI model',
    name: 'modelBehavior',
    options: [
      ['normal', 'Answers'],
      ['delay', 'Delay'],
      ['hang', 'No answer'],
      ['error', 'Error'],
      ['invalid', 'Invalid output'],
      ['unrecognized', 'Nothing recognized'],
      ['lowConfidence', 'Low confidence'],
      ['wrongMath', 'Wrong math'],
    ],
  },
  {
    title: 'App store',
    name: 'storeBehavior',
    options: [
      ['normal', 'Sells'],
      ['delay', 'Delay'],
      ['refuse', 'Refuses'],
      ['unavailable', 'Unavailable'],
      ['missing', 'None (after reload)'],
    ],
  },
  {
    title: 'Cloud storage',
    name: 'mediaStorageBehavior',
    options: [
      ['normal', 'Works'],
      ['delay', 'Delay'],
      ['error', 'Error'],
      ['missing', 'None (after reload)'],
    ],
  },
  {
    title: 'Device storage',
    name: 'isDiskFull',
    options: [
      [false, 'Has space'],
      [true, 'Full'],
    ],
  },
];
