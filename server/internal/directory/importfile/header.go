package importfile

import (
	"fmt"
	"slices"

	"wardline/server/internal/model"
)

var requiredColumns = []string{"source_id", "name", "lat", "lng"}

var unitColumns = map[model.BedType]string{
	model.BedTypeICU:       "icu_beds",
	model.BedTypeStepDown:  "step_down_beds",
	model.BedTypeMedSurg:   "med_surg_beds",
	model.BedTypePediatric: "pediatric_beds",
	model.BedTypeNICU:      "nicu_beds",
	model.BedTypePsych:     "psych_beds",
	model.BedTypeBurn:      "burn_beds",
}

var allColumns = listColumns()

// headerAliases apply only when the file lacks the column's own name.
var headerAliases = map[string][]string{
	"source_id":    {"id"},
	"lat":          {"latitude"},
	"lng":          {"longitude", "lon", "long"},
	"phone":        {"telephone"},
	"trauma_level": {"trauma"},
}

func listColumns() []string {
	columns := append(slices.Clone(requiredColumns),
		"type", "address", "city", "state", "phone", "trauma_level", "helipad", "specialties", "status", "beds")
	for _, bedType := range model.BedTypes {
		columns = append(columns, unitColumns[bedType])
	}
	return columns
}

// header is a row interpreted as the file's header.
type header struct {
	cells         []string
	indexByColumn map[string]int
	// missingHeaders lists the required and the explicitly mapped headers that the row lacks.
	missingHeaders []string
	// duplicateHeaders lists the recognized headers that the row has more than once.
	duplicateHeaders []string
}

func parseHeader(cells []string, headerByColumn map[string]string) header {
	parsed := header{indexByColumn: map[string]int{}}
	var keys []string
	for _, cell := range cells {
		parsed.cells = append(parsed.cells, cleanCell(cell))
		keys = append(keys, toKey(cell))
	}
	for _, column := range allColumns {
		candidates := append([]string{column}, headerAliases[column]...)
		mappedHeader, isMapped := headerByColumn[column]
		if isMapped {
			candidates = []string{mappedHeader}
		}
		if index := findFirstCandidate(keys, candidates); index >= 0 {
			parsed.indexByColumn[column] = index
			if slices.Contains(keys[index+1:], keys[index]) {
				parsed.duplicateHeaders = append(parsed.duplicateHeaders, parsed.cells[index])
			}
		} else if isMapped || slices.Contains(requiredColumns, column) {
			parsed.missingHeaders = append(parsed.missingHeaders, candidates[0])
		}
	}
	return parsed
}

func findFirstCandidate(keys, candidates []string) int {
	for _, candidate := range candidates {
		if index := slices.Index(keys, toKey(candidate)); index >= 0 {
			return index
		}
	}
	return -1
}

func (h header) validate(line int) error {
	if len(h.missingHeaders) > 0 {
		return fmt.Errorf(`the header on line %d lacks the columns %q; it has %.40q. Map a header with --column, as in --column name="Facility Name"`,
			line, h.missingHeaders, h.cells)
	}
	if len(h.duplicateHeaders) > 0 {
		return fmt.Errorf("the header on line %d has the columns %q more than once", line, h.duplicateHeaders)
	}
	return nil
}

// equalsRow reports whether a row is the header, which concatenated files have more than once.
func (h header) equalsRow(cells []string) bool {
	return slices.EqualFunc(h.cells, cells, func(headerCell, cell string) bool { return headerCell == cleanCell(cell) })
}
