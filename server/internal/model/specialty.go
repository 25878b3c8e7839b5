package model

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"github.com/lib/pq"
)

type Specialty string

var specialtyLabels = map[Specialty]string{
	"burnCare":              "Burn care",
	"cardiacSurgery":        "Cardiac surgery",
	"cardiology":            "Cardiology",
	"criticalCare":          "Critical care",
	"ecmo":                  "ECMO",
	"gastroenterology":      "Gastroenterology",
	"generalMedicine":       "General medicine",
	"generalSurgery":        "General surgery",
	"neonatology":           "Neonatology",
	"nephrology":            "Nephrology",
	"neurosurgery":          "Neurosurgery",
	"obstetrics":            "Obstetrics",
	"oncology":              "Oncology",
	"orthopedics":           "Orthopedics",
	"pediatricCriticalCare": "Pediatric critical care",
	"pediatrics":            "Pediatrics",
	"psychiatry":            "Psychiatry",
	"stroke":                "Stroke",
	"transplant":            "Transplant",
	"trauma":                "Trauma",
	"vascularSurgery":       "Vascular surgery",
}

// FindSpecialty returns the specialty whose id equals name, ignoring case.
func FindSpecialty(name string) (specialty Specialty, isFound bool) {
	for candidate := range specialtyLabels {
		if strings.EqualFold(string(candidate), name) {
			return candidate, true
		}
	}
	return "", false
}

func (s Specialty) IsValid() bool { return specialtyLabels[s] != "" }

// Label is the name that users see.
func (s Specialty) Label() string { return specialtyLabels[s] }

// Specialties maps to a PostgreSQL text[] column.
type Specialties []Specialty

// Scan runs for every row of a search. The columns' constraints allow no name that needs quoting, so splitting suffices.
func (s *Specialties) Scan(source any) error {
	text, isText := source.(string)
	if !isText {
		return fmt.Errorf("cannot scan %T into Specialties", source)
	}
	*s = make(Specialties, 0, strings.Count(text, ",")+1)
	for name := range strings.SplitSeq(strings.Trim(text, "{}"), ",") {
		if name != "" {
			*s = append(*s, Specialty(name))
		}
	}
	return nil
}

func (s Specialties) Value() (driver.Value, error) {
	names := make(pq.StringArray, len(s))
	for index, specialty := range s {
		names[index] = string(specialty)
	}
	return names.Value()
}
