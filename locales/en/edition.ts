export const edition = {
  title: 'New map edition',
  steps: { image: 'Choose the image', match: 'Match two points', review: 'Check the result' },
  choose: {
    title: 'Choose the new image',
    message: 'Your controls, courses and calibration will move onto it.',
  },
  otherImage: 'Choose another image',
  cropImage: 'Crop or change the image',
  keepPositions: 'Keep positions',
  match: {
    sourceImage: 'Current image',
    sourceControls: 'Controls',
    targetImage: 'New image',
    activePoint: 'Point to mark',
    point: '%{letter}',
    check: '%{letter} (check)',
    controlToMatch: 'Control to match',
    tapLandmark: 'On the current image, tap a sharp landmark that both images show.',
    tapFurtherLandmark: 'On the current image, tap another landmark, as far away as you can.',
    tapSameLandmark: 'Now tap landmark %{letter} on the new image.',
    tapControl: 'Choose a control whose position you know.',
    tapControlPosition: 'On the new image, tap where %{name} is.',
    adjust: 'Drag %{letter} or tap again to adjust it, then choose the next point below.',
    matched: 'Matched. Zoom in to adjust A and B, or mark C to check the fit.',
    pixels: '%{value} px',
    checkPassed: 'The fit is good: C is %{error} from where A and B put it.',
    checkFailed: 'C is %{error} from where A and B put it. Check all three points.',
  },
  review: {
    preview: 'The master map on the new image',
    matched: 'Everything moves to the new image',
    kept: 'Everything keeps its position',
    turned: 'Turned by %{degrees}°',
    outside: {
      one: 'One control is outside the new image: %{names}.',
      other: '%{count} controls are outside the new image: %{names}.',
    },
    calibrationLost: 'The new image has a different shape, so the map must be calibrated again.',
    apply: 'Replace image',
  },
  replaced: 'The map now uses the new image.',
  replaceFailed: 'The image could not be replaced. The map is unchanged.',
  help: {
    title: 'New edition tips',
    tips: [
      {
        heading: 'Choose good landmarks',
        body: 'Pick two sharp features near opposite corners that have not changed: a building’s corner, a path junction. Zoom in, then tap or drag to place each one exactly.',
      },
      {
        heading: 'Check with a third point',
        body: 'Choose “C (check)” and mark one more landmark on both images. A large error means that a point is misplaced, or that one image is distorted.',
      },
      {
        heading: 'If the old image is missing',
        body: 'You match two of your controls instead: tap where each one is on the new image.',
      },
      {
        heading: 'The same framing as before',
        body: 'When the new image shows exactly the same area, “Keep positions” skips the matching.',
      },
      {
        heading: 'You can undo it',
        body: 'One Undo in the editor brings back the old image and all positions.',
      },
    ],
  },
};
