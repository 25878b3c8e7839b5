package importfile

import (
	"fmt"
	"math"
	"strconv"
	"strings"

	"wardline/server/internal/geo"
)

// coordinateScale rounds to 5 decimals, about a metre, so that files that differ only in precision are equal.
const coordinateScale = 1e5

type axis struct {
	maxDegrees         float64
	positiveHemisphere string
	negativeHemisphere string
}

var (
	latitudeAxis  = axis{maxDegrees: 90, positiveHemisphere: "N", negativeHemisphere: "S"}
	longitudeAxis = axis{maxDegrees: 180, positiveHemisphere: "E", negativeHemisphere: "W"}

	coordinateReplacer = strings.NewReplacer(",", ".", "°", "")
)

// parse reads decimal degrees, such as "-75.06", "-75,06" or "75.06° W".
func (a axis) parse(text string) (float64, error) {
	text = strings.TrimPrefix(coordinateReplacer.Replace(text), "'")
	if magnitude, isNegative := strings.CutSuffix(text, a.negativeHemisphere); isNegative {
		text = "-" + magnitude
	} else if magnitude, isPositive := strings.CutSuffix(text, a.positiveHemisphere); isPositive {
		text = "+" + magnitude
	}
	degrees, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > a.maxDegrees {
		return 0, fmt.Errorf("is not in decimal degrees from %g to %g", -a.maxDegrees, a.maxDegrees)
	}
	return math.Round(degrees*coordinateScale) / coordinateScale, nil
}

// checkPosition finds the usual mistakes that leave both coordinates within their ranges.
func checkPosition(entry *Entry, region string) []Problem {
	const advice = "; for another country, set --phone-region"
	lat, lng := entry.Position.Lat, entry.Position.Lng
	switch {
	case lat == 0 && lng == 0:
		problem := entry.NewPositionProblem("is the usual placeholder for an unknown position")
		problem.IsWarning = true
		return []Problem{problem}
	case region != "US":
		return nil
	case isInUnitedStates(geo.Point{Lat: lat, Lng: -lng}):
		return []Problem{entry.NewPositionProblem("is in Asia: the longitude lacks its minus sign" + advice)}
	case isInUnitedStates(geo.Point{Lat: lng, Lng: lat}):
		return []Problem{entry.NewPositionProblem("is in Antarctica: latitude and longitude are swapped")}
	default:
		return nil
	}
}

// isInUnitedStates tests a box around the states and the Caribbean territories. Its mirror image excludes Guam,
// the Northern Marianas and the western Aleutians, whose longitudes really are positive.
func isInUnitedStates(point geo.Point) bool {
	return point.Lat >= 17 && point.Lat <= 72 && point.Lng >= -172 && point.Lng <= -64
}
