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
	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
)

// The header must lie within both limits.
const (
	headerSearchBytes = 64 << 10
	maxHeaderLine     = 100
)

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
	return readHeader(transform.NewReader(content, unicode.BOMOverride(encoding.NewDecoder())), options)
}

func readHeader(decoded io.Reader, options Options) (table, error) {
	text := bufio.NewReaderSize(decoded, headerSearchBytes)
	prefix, err := text.Peek(headerSearchBytes)
	switch {
	case err != nil && !errors.Is(err, io.EOF):
		return table{}, err
	case bytes.ContainsRune(prefix, 0):
		return table{}, fmt.Errorf("the file is not %s text; save it as CSV, or set --encoding", options.Encoding)
	case bytes.ContainsRune(prefix, '\r') && !bytes.ContainsRune(prefix, '\n'):
		// Excel's "CSV (Macintosh)" ends lines with CR alone, which encoding/csv does not accept.
		return readHeader(transform.NewReader(text, runes.Map(replaceCarriageReturn)), options)
	}
	found, titleByteCount := findHeader(prefix, options.HeaderByColumn)
	if found.headerLine == 0 {
		return table{}, errors.New("the file has no header row")
	}
	if _, err := text.Discard(titleByteCount); err != nil {
		return table{}, err
	}
	found.reader = newCSVReader(text, found.delimiter)
	return found, found.header.validate(found.headerLine)
}

func replaceCarriageReturn(character rune) rune {
	if character == '\r' {
		return '\n'
	}
	return character
}

// findHeader returns the earliest row that names the most columns, and the byte count of the title rows above it.
// Each line starts a new reader, because a title need not be valid CSV.
func findHeader(prefix []byte, headerByColumn map[string]string) (best table, titleByteCount int) {
	lines := bytes.SplitAfter(prefix, []byte("\n"))
	offset := 0
	for index, line := range lines[:min(len(lines), maxHeaderLine)] {
		for _, delimiter := range delimiters {
			cells, err := newCSVReader(bytes.NewReader(prefix[offset:]), delimiter).Read()
			if err != nil || len(bytes.TrimSpace(line)) == 0 {
				continue
			}
			candidate := parseHeader(cells, headerByColumn)
			if best.headerLine == 0 || len(candidate.indexByColumn) > len(best.header.indexByColumn) {
				best, titleByteCount = table{header: candidate, headerLine: index + 1, delimiter: delimiter}, offset
			}
		}
		offset += len(line)
	}
	return best, titleByteCount
}

// readRow returns the next row that has data, and the line on which it starts. The next call overwrites cells.
func (t table) readRow() (cells []string, line int, err error) {
	for {
		if cells, err = t.reader.Read(); err != nil {
			return nil, 0, err
		}
		lineFromHeader, _ := t.reader.FieldPos(0)
		line = t.headerLine + lineFromHeader - 1
		hasData := slices.ContainsFunc(cells, func(cell string) bool { return cleanCell(cell) != "" })
		if !hasData || t.header.equalsRow(cells) {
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
