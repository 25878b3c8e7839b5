// Package importfile parses and validates a hospital directory file. It does not access the database.
package importfile

import (
	"errors"
	"fmt"
	"io"
	"os"
)

const (
	maxFileMegabytes = 100
	maxRowCount      = 200_000
)

// File holds the valid rows of a directory file and the problems of all its rows.
type File struct {
	Entries  []*Entry
	Problems []Problem
}

// Read returns an error only when the file as a whole is unusable. An invalid row becomes a Problem.
func Read(path string, options Options) (File, error) {
	info, err := os.Stat(path)
	switch {
	case err != nil:
		return File{}, err
	case !info.Mode().IsRegular():
		return File{}, fmt.Errorf("%s is not a regular file", path)
	case info.Size() > maxFileMegabytes*1_000_000:
		return File{}, fmt.Errorf("file size (%d bytes) exceeds the limit of %d MB; split the file", info.Size(), maxFileMegabytes)
	}
	content, err := os.Open(path)
	if err != nil {
		return File{}, err
	}
	defer content.Close()
	return parseFile(content, options)
}

func parseFile(content io.Reader, options Options) (File, error) {
	options, err := options.normalize()
	if err != nil {
		return File{}, err
	}
	table, err := openTable(content, options)
	if err != nil {
		return File{}, err
	}
	var file File
	parser := rowParser{options: options, header: table.header, lineBySourceID: map[string]int{}}
	for rowCount := 0; ; rowCount++ {
		cells, line, err := table.readRow()
		switch {
		case errors.Is(err, io.EOF) && rowCount == 0:
			return File{}, errors.New("the file has no rows below its header")
		case errors.Is(err, io.EOF):
			return file, nil
		case rowCount == maxRowCount:
			return File{}, fmt.Errorf("the file exceeds the limit of %d rows; split the file", maxRowCount)
		case err != nil:
			return File{}, err
		default:
			entry, problems := parser.parseRow(line, cells)
			file.Problems = append(file.Problems, problems...)
			if CountInvalidRows(problems) == 0 {
				file.Entries = append(file.Entries, entry)
			}
		}
	}
}
