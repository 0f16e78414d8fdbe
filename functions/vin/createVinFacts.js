export const EMPTY_VIN_FACTS = Object.freeze({
  make: null,
  model: null,
  trim: null,
  modelYear: null,
  bodyStyle: null,
  engine: null,
  fuel: null,
  drive: null,
  transmission: null,
  manufacturer: null,
  country: null,
});

const LAYOUT_PREFIXES = { 'V-Shaped': 'V', 'In-Line': 'I', 'W Shaped': 'W' };

/** vPIC writes names in capitals. A word of up to three letters may be an acronym such as BMW. */
function toTitleCase(name) {
  return name?.replace(/\b([A-Z])([A-Z]{3,})\b|\b(CO|INC|LTD|OF|AND)\b/g, (word) => {
    return word[0] + word.slice(1).toLowerCase();
  });
}

function formatEngine({ components: { engine = {} }, patterns = [] }) {
  const layout = patterns.find((pattern) => pattern.element === 'Engine Configuration')?.value;
  const layoutPrefix = LAYOUT_PREFIXES[layout];
  const parts = [
    engine.displacement && `${Number(engine.displacement).toFixed(1)} L`,
    engine.cylinders &&
      (layoutPrefix ? layoutPrefix + engine.cylinders : `${engine.cylinders} cyl.`),
    engine.model,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Maps a corgi decoding to facts, with null for each that vPIC lacks. */
export function createVinFacts(decoding) {
  const { wmi = {}, vehicle = {}, plant = {} } = decoding.components;
  const facts = {
    make: vehicle.make || wmi.make,
    model: vehicle.model,
    trim: vehicle.trim,
    // The year is only an input of the look-up; a matching model is what confirms it.
    modelYear: vehicle.model && vehicle.year,
    bodyStyle: vehicle.bodyStyle !== 'Other' && vehicle.bodyStyle,
    engine: formatEngine(decoding),
    fuel: vehicle.fuelType,
    drive: vehicle.driveType,
    transmission: vehicle.transmission,
    manufacturer: toTitleCase(wmi.manufacturer),
    country: toTitleCase((plant.country ?? wmi.country)?.replace(/ \(.*\)$/, '')),
  };
  return Object.fromEntries(Object.entries(facts).map(([name, value]) => [name, value || null]));
}
