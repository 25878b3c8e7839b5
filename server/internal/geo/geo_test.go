package geo

import (
	"flag"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestComputeDistanceKm(t *testing.T) {
	for name, testCase := range map[string]struct {
		from, to   Point
		expectedKm float64
	}{
		"identical points":        {Point{42.45, -75.06}, Point{42.45, -75.06}, 0},
		"one degree of latitude":  {Point{0, 0}, Point{1, 0}, 111.195},
		"across the antimeridian": {Point{0, 179.5}, Point{0, -179.5}, 111.195},
		"across a pole":           {Point{89.5, 0}, Point{89.5, 180}, 111.195},
		"antipodes":               {Point{10, 20}, Point{-10, -160}, 20015.114},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedKm, ComputeDistanceKm(testCase.from, testCase.to), 0.001)
		})
	}
}

func TestBoundingBoxContainsEveryPointWithinRadius(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", "5000"))
	rapid.Check(t, func(t *rapid.T) {
		center := Point{rapid.Float64Range(-90, 90).Draw(t, "lat"), rapid.Float64Range(-180, 180).Draw(t, "lng")}
		point := Point{
			Lat: max(-90, min(90, center.Lat+rapid.Float64Range(-5, 5).Draw(t, "latOffset"))),
			Lng: math.Remainder(center.Lng+rapid.Float64Range(-60, 60).Draw(t, "lngOffset"), 360),
		}

		box := ComputeBoundingBox(center, ComputeDistanceKm(center, point)+0.001)

		assert.True(t, box.South <= point.Lat && point.Lat <= box.North && box.West <= point.Lng && point.Lng <= box.East,
			"box %+v does not contain point %+v", box, point)
	})
}

func TestBoundingBoxIsTwiceAsWideAsHighAtLatitude60(t *testing.T) {
	box := ComputeBoundingBox(Point{60, 10}, 111.195)

	assert.InDeltaSlice(t, []float64{59, 61, 8, 12}, []float64{box.South, box.North, box.West, box.East}, 0.001)
}
