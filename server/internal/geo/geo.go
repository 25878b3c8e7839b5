// Package geo computes distances on a spherical Earth.
package geo

import "math"

const (
	earthRadiusKm    = 6371.0088
	radiansPerDegree = math.Pi / 180
)

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// ComputeDistanceKm returns the great-circle distance by the haversine formula.
func ComputeDistanceKm(from, to Point) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// Box is a latitude and longitude range that does not cross the antimeridian.
type Box struct {
	South, North, West, East float64
}

// ComputeBoundingBox returns a box that contains every point within radiusKm of center.
// A circle that contains a pole or crosses the antimeridian gets all longitudes.
func ComputeBoundingBox(center Point, radiusKm float64) Box {
	angularRadius := radiusKm / earthRadiusKm
	latRadius := angularRadius / radiansPerDegree
	box := Box{South: center.Lat - latRadius, North: center.Lat + latRadius, West: -180, East: 180}
	if box.South <= -90 || box.North >= 90 {
		return box
	}
	lngRadius := math.Asin(math.Sin(angularRadius)/math.Cos(center.Lat*radiansPerDegree)) / radiansPerDegree
	if math.Abs(center.Lng)+lngRadius < 180 {
		box.West, box.East = center.Lng-lngRadius, center.Lng+lngRadius
	}
	return box
}
