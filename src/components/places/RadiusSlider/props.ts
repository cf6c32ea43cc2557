export const RADIUS_STEP_M = 50;

export interface RadiusSliderProps {
  value: number;
  onChange: (metres: number) => void;
}
