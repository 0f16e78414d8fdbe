import account from './account.json';
import archive from './archive.json';
import backup from './backup.json';
import barcode from './barcode.json';
import camera from './camera.json';
import color from './color.json';
import common from './common.json';
import document from './document.json';
import errors from './errors.json';
import food from './food.json';
import history from './history.json';
import home from './home.json';
import legal from './legal.json';
import links from './links.json';
import math from './math.json';
import modes from './modes.json';
import nature from './nature.json';
import ocr from './ocr.json';
import product from './product.json';
import result from './result.json';
import signIn from './signIn.json';
import study from './study.json';
import upgrade from './upgrade.json';
import vehicle from './vehicle.json';

export const en = {
  account,
  archive,
  backup,
  barcode,
  camera,
  color,
  common,
  document,
  errors,
  food,
  history,
  home,
  legal,
  links,
  math,
  modes,
  nature,
  ocr,
  product,
  result,
  signIn,
  study,
  upgrade,
  vehicle,
};
