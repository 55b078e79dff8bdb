export function PhoneMapView() {
  return null;
}
