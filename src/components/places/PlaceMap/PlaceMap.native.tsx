import Constants from "expo-constants";
import { useEffect, useRef, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, Marker, type LatLng, type Region } from "react-native-maps";
import { useTheme } from "react-native-paper";

import { NOTE_COLORS, ON_NOTE } from "@/constants/noteColors";
import type { Position } from "@/domain/places/geo";

import { subjectOf, type PlaceMapProps } from "./props";
import { Sketch } from "./Sketch";

const METRES_PER_DEGREE = 111_195;

const latLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(latitude: number, longitude: number, radiusM: number): Region {
  const span = (3 * radiusM) / METRES_PER_DEGREE;
  return { latitude, longitude, latitudeDelta: span, longitudeDelta: span };
}

function DeviceMap(props: PlaceMapProps): ReactElement {
  const { circle, user, savedPlaces, onPick } = props;
  const map = useRef<MapView>(null);
  const subject = subjectOf(props);
  const { lat = 0, lng = 0, radiusM } = subject ?? {};
  const pick = ({ latitude, longitude }: LatLng): void => onPick({ lat: latitude, lng: longitude });

  useEffect(() => {
    if (radiusM) map.current?.animateToRegion(regionAround(lat, lng, radiusM), 250);
  }, [lat, lng, radiusM]);

  return (
    <MapView
      ref={map}
      initialRegion={radiusM ? regionAround(lat, lng, radiusM) : undefined}
      userInterfaceStyle={useTheme().dark ? "dark" : "light"}
      showsUserLocation={user !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      onPress={({ nativeEvent }) => nativeEvent.action !== "marker-press" && pick(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => pick(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {savedPlaces.map((place) => (
        <Marker key={place.id} coordinate={latLng(place)} title={place.name} pinColor={NOTE_COLORS.sky} />
      ))}
      {circle && (
        <>
          <Circle
            center={latLng(circle)}
            radius={circle.radiusM}
            strokeWidth={2}
            strokeColor={ON_NOTE.pin}
            fillColor={`${ON_NOTE.pin}22`}
          />
          <Marker
            draggable
            coordinate={latLng(circle)}
            pinColor={ON_NOTE.pin}
            onDragEnd={({ nativeEvent }) => pick(nativeEvent.coordinate)}
          />
        </>
      )}
    </MapView>
  );
}

/** Android's map view crashes the app in a build that has no map key. */
export const PlaceMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapKey === true ? DeviceMap : Sketch;
