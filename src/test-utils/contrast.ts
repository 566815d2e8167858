export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_ICON_CONTRAST = 3;

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color: string): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

export function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
