package importfile

import (
	"wardline/server/internal/geo"
	"wardline/server/internal/model"
)

// Entry is a valid row. A nil field is one that the file does not state: its column is absent, or its value is
// marked as unavailable or is unreadable. An empty cell states the field's default value.
type Entry struct {
	Line     int
	SourceID string
	Name     string
	Position geo.Point

	Type        *model.HospitalType
	Address     *string
	City        *string
	State       *string
	Phone       *string
	Trauma      *Trauma
	HasHelipad  *bool
	Specialties *model.Specialties
	IsClosed    *bool
	// HospitalBedCount is the total of the whole hospital.
	HospitalBedCount *int
	// TotalBeds has a key for each bed type that the file states. 0 means no unit.
	TotalBeds map[model.BedType]int

	// positionHeaders and positionText quote the file's lat and lng columns.
	positionHeaders string
	positionText    string
}

// Trauma is a hospital's trauma designation. Some states designate a hospital without a Level.
type Trauma struct {
	IsDesignated bool
	Level        string
}

func (e *Entry) IsTraumaCenter() bool { return e.Trauma != nil && e.Trauma.IsDesignated }

// NewPositionProblem reports a fault of the row's latitude and longitude together.
func (e *Entry) NewPositionProblem(message string) Problem {
	return Problem{Line: e.Line, Column: e.positionHeaders, Value: e.positionText, Message: message}
}
