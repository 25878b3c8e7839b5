package importfile

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// headerSearchBytes is the length of the prefix that must contain the header.
const headerSearchBytes = 64 << 10

var delimiters = []rune{',', ';', '\t'}

// table reads the rows below the header.
type table struct {
	header     header
	headerLine int
	delimiter  rune
	reader     *csv.Reader
}

func openTable(content io.Reader, options Options) (table, error) {
	encoding, err := htmlindex.Get(options.Encoding)
	if err != nil {
		return table{}, fmt.Errorf("--encoding (%q) is not a known encoding, such as utf-8 or windows-1252", options.Encoding)
	}
	text := bufio.NewReaderSize(transform.NewReader(content, unicode.BOMOverride(encoding.NewDecoder())), headerSearchBytes)
	prefix, err := text.Peek(headerSearchBytes)
	switch {
	case err != nil && !errors.Is(err, io.EOF):
		return table{}, err
	case bytes.ContainsRune(prefix, 0):
		return table{}, fmt.Errorf("the file is not %s text; save it as CSV, or set --encoding", options.Encoding)
	case bytes.ContainsRune(prefix, '\r') && !bytes.ContainsRune(prefix, '\n'):
		return table{}, errors.New("the file has classic Mac OS (CR) line endings; save it as CSV UTF-8")
	}
	found := findHeader(prefix, options.HeaderByColumn)
	if found.headerLine == 0 {
		return table{}, errors.New("the file has no header row")
	}
	found.reader = newCSVReader(text, found.delimiter)
	return found, found.header.validate(found.headerLine)
}

// findHeader returns the earliest row, and its delimiter, that names the most columns. Rows above it are titles.
func findHeader(prefix []byte, headerByColumn map[string]string) table {
	var best table
	for _, delimiter := range delimiters {
		reader := newCSVReader(bytes.NewReader(prefix), delimiter)
		for cells, err := reader.Read(); err == nil; cells, err = reader.Read() {
			line, _ := reader.FieldPos(0)
			candidate := parseHeader(cells, headerByColumn)
			if best.headerLine == 0 || len(candidate.indexByColumn) > len(best.header.indexByColumn) {
				best = table{header: candidate, headerLine: line, delimiter: delimiter}
			}
		}
	}
	return best
}

// readRow returns the next row that has data, and the line on which it starts. The next call overwrites cells.
func (t table) readRow() (cells []string, line int, err error) {
	for {
		if cells, err = t.reader.Read(); err != nil {
			return nil, 0, err
		}
		line, _ = t.reader.FieldPos(0)
		hasData := slices.ContainsFunc(cells, func(cell string) bool { return cleanCell(cell) != "" })
		if line <= t.headerLine || !hasData || t.header.isRepeatedBy(cells) {
			continue
		}
		if t.spansSeveralRows(cells) {
			return nil, 0, fmt.Errorf("line %d has an unclosed quotation mark, which hides the rows below it", line)
		}
		return cells, line, nil
	}
}

// spansSeveralRows reports whether a record has a line break and the delimiters of at least two rows.
func (t table) spansSeveralRows(cells []string) bool {
	text := strings.Join(cells, string(t.delimiter))
	return strings.Contains(text, "\n") && strings.Count(text, string(t.delimiter)) >= 2*(len(t.header.cells)-1)
}

func newCSVReader(text io.Reader, delimiter rune) *csv.Reader {
	reader := csv.NewReader(text)
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// The HIFLD file has quotation marks inside unquoted cells.
	reader.LazyQuotes = true
	// With a tab delimiter, trimming would drop empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
