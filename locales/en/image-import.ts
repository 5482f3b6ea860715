export const imageImport = {
  title: 'New map',
  preparing: 'Preparing the image…',
  mapName: 'Map name',
  mapNamePlaceholder: 'For example, Riverside Park',
  continue: 'Continue',
  fromPhotos: 'Choose a photo',
  fromFiles: 'Choose from Files',
  reduced:
    'This large image was reduced from %{originalSize} to %{size} pixels, which is still sharp on A3.',
  crop: {
    preview: 'The map image with its crop frame',
    rotate: 'Turn',
    trim: 'Trim',
    reset: 'Reset',
    edges: { left: 'Left', top: 'Top', right: 'Right', bottom: 'Bottom' },
  },
  permission: {
    title: 'No access to your photos',
    message:
      'Access to the photo library was refused. You can allow it in Settings, or hand over just one image.',
    pickOne: 'Choose one photo',
  },
  errors: {
    title: 'This file cannot be used',
    notAnImage: 'It is not an image that Pinpunch can read. Choose a JPEG, PNG, HEIC, WebP or GIF.',
    pdf: 'It is a PDF, not an image. Export the page as a JPEG or PNG, or take a screenshot of it.',
    undecodable:
      'The image could not be read. It may be damaged or in a format that this device does not support, or the device may be full.',
    fileTooLarge: 'The file is larger than %{max} MB. Choose a smaller copy.',
    tooManyPixels: 'The image has more than %{max} megapixels. Choose a smaller copy.',
    pickFailed: 'The image could not be opened. Please try again.',
    saveFailed: 'The map could not be saved. Please try again.',
  },
  help: {
    title: 'Import tips',
    tips: [
      {
        heading: 'Choose a flat, sharp image',
        body: 'A scan, an exported map or an aerial view works best. If you photograph a paper map, hold the phone straight above it, or distances will be wrong.',
      },
      {
        heading: 'Crop if you like',
        body: 'Drag the corners or sides of the frame, or tap “Trim” to set each edge exactly. Leave the scale bar in: it makes the next step easy.',
      },
      {
        heading: 'Put north at the top',
        body: 'Each tap on “Turn” rotates the image a quarter turn clockwise.',
      },
      {
        heading: 'Your original is untouched',
        body: 'Pinpunch keeps its own copy, without the photo’s location data.',
      },
    ],
  },
};
