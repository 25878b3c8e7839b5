package importfile

import "fmt"

// Problem is a fault in one row. Unless it is a warning, it makes the row invalid.
type Problem struct {
	Line int
	// Column is the header as the file spells it. It is empty for a fault of the whole row.
	Column    string
	Value     string
	Message   string
	IsWarning bool
}

func (p Problem) String() string {
	severity := "error"
	if p.IsWarning {
		severity = "warning"
	}
	if p.Column == "" {
		return fmt.Sprintf("%s: line %d %s", severity, p.Line, p.Message)
	}
	return fmt.Sprintf("%s: line %d, column %q: %.80q %s", severity, p.Line, p.Column, p.Value, p.Message)
}

func CountInvalidRows(problems []Problem) int {
	invalidLines := map[int]bool{}
	for _, problem := range problems {
		if !problem.IsWarning {
			invalidLines[problem.Line] = true
		}
	}
	return len(invalidLines)
}
