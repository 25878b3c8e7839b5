package importfile

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"wardline/server/internal/geo"
	"wardline/server/internal/model"
	"wardline/server/internal/phone"
)

// rowParser holds what all rows of a file share.
type rowParser struct {
	options        Options
	header         header
	lineBySourceID map[string]int
}

// row collects the problems of one row while its cells are parsed.
type row struct {
	header   header
	line     int
	cells    []string
	problems []Problem
}

// parseRow returns an entry that is usable only when every problem is a warning.
func (p rowParser) parseRow(line int, cells []string) (*Entry, []Problem) {
	r := &row{header: p.header, line: line, cells: cells}
	if len(cells) != len(p.header.cells) {
		// Some programs omit trailing empty cells. Surplus cells come from an unquoted delimiter, which shifts the values.
		isShort := len(cells) < len(p.header.cells)
		message := fmt.Sprintf("has %d cells, but the header has %d", len(cells), len(p.header.cells))
		r.problems = append(r.problems, Problem{Line: line, Message: message, IsWarning: isShort})
		if !isShort {
			return nil, r.problems
		}
	}
	entry := &Entry{
		Line:             line,
		SourceID:         parseRequired(r, "source_id", func(text string) (string, error) { return p.parseUniqueSourceID(text, line) }),
		Name:             parseRequired(r, "name", parseText),
		Position:         geo.Point{Lat: parseRequired(r, "lat", latitudeAxis.parse), Lng: parseRequired(r, "lng", longitudeAxis.parse)},
		Type:             parseOptional(r, "type", parseType),
		Address:          parseOptional(r, "address", parseText),
		City:             parseOptional(r, "city", parseText),
		State:            parseOptional(r, "state", parseState),
		Phone:            parseOptional(r, "phone", p.parsePhone),
		Trauma:           parseOptional(r, "trauma_level", parseTrauma),
		HasHelipad:       parseOptional(r, "helipad", parseBoolean),
		Specialties:      parseSpecialtiesCell(r),
		IsClosed:         parseOptional(r, "status", parseIsClosed),
		HospitalBedCount: parseOptional(r, "beds", parseCount),
		TotalBeds:        parseUnitCells(r),
		positionHeaders:  r.getHeader("lat") + ", " + r.getHeader("lng"),
		positionText:     r.getText("lat") + ", " + r.getText("lng"),
	}
	if CountInvalidRows(r.problems) == 0 {
		r.problems = append(r.problems, checkPosition(entry, p.options.PhoneRegion)...)
	}
	return entry, r.problems
}

func (p rowParser) parseUniqueSourceID(text string, line int) (string, error) {
	sourceID, err := parseSourceID(text, p.options.Source)
	if err != nil {
		return "", err
	}
	if firstLine, isDuplicate := p.lineBySourceID[sourceID]; isDuplicate {
		return "", fmt.Errorf("repeats the id of line %d", firstLine)
	}
	p.lineBySourceID[sourceID] = line
	return sourceID, nil
}

func (p rowParser) parsePhone(text string) (string, error) {
	text, err := restoreDigits(text)
	if err != nil || text == "" {
		return "", err
	}
	return phone.Normalize(text, p.options.PhoneRegion)
}

// parseSpecialtiesCell warns of each unknown specialty and keeps the others. A cell with only unknown ones is unreadable.
func parseSpecialtiesCell(r *row) *model.Specialties {
	if !r.isStated("specialties") {
		return nil
	}
	specialties, unknownNames := parseSpecialties(r.getText("specialties"))
	for _, name := range unknownNames {
		r.problems = append(r.problems, Problem{
			Line: r.line, Column: r.getHeader("specialties"), Value: name, Message: "is not a specialty", IsWarning: true,
		})
	}
	if len(specialties) == 0 && len(unknownNames) > 0 {
		return nil
	}
	return &specialties
}

func parseUnitCells(r *row) map[model.BedType]int {
	totalBeds := map[model.BedType]int{}
	for _, bedType := range model.BedTypes {
		if bedCount := parseOptional(r, unitColumns[bedType], parseUnitBedCount); bedCount != nil {
			totalBeds[bedType] = *bedCount
		}
	}
	return totalBeds
}

func parseRequired[T any](r *row, column string, parse func(string) (T, error)) (value T) {
	text := r.getText(column)
	if text == "" || isUnavailable(text) {
		r.addProblem(column, Problem{Message: "is not a value, and the column is required"})
		return value
	}
	value, err := parse(text)
	if r.checkEncoding(column, text) && err != nil {
		r.addProblem(column, Problem{Message: err.Error()})
	}
	return value
}

func parseOptional[T any](r *row, column string, parse func(string) (T, error)) *T {
	text := r.getText(column)
	if !r.isStated(column) || !r.checkEncoding(column, text) {
		return nil
	}
	value, err := parse(text)
	if err != nil {
		r.addProblem(column, Problem{Message: err.Error(), IsWarning: true})
		return nil
	}
	return &value
}

// checkEncoding makes the row invalid, and returns false, when the decoder replaced bytes of text.
func (r *row) checkEncoding(column, text string) bool {
	isDecoded := !strings.ContainsRune(text, utf8.RuneError)
	if !isDecoded {
		r.addProblem(column, Problem{Message: "has undecodable bytes; set the file's encoding, as in --encoding windows-1252"})
	}
	return isDecoded
}

func (r *row) addProblem(column string, problem Problem) {
	problem.Line, problem.Column, problem.Value = r.line, r.getHeader(column), r.getText(column)
	r.problems = append(r.problems, problem)
}

func (r *row) getHeader(column string) string { return r.header.cells[r.header.indexByColumn[column]] }

func (r *row) hasCell(column string) bool {
	index, hasColumn := r.header.indexByColumn[column]
	return hasColumn && index < len(r.cells)
}

func (r *row) isStated(column string) bool {
	return r.hasCell(column) && !isUnavailable(r.getText(column))
}

func (r *row) getText(column string) string {
	if !r.hasCell(column) {
		return ""
	}
	return cleanCell(r.cells[r.header.indexByColumn[column]])
}
