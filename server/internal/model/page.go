package model

// Page selects part of a list.
type Page struct {
	Limit  int
	Offset int
}

// List is one page of results.
type List[T any] struct {
	Items   []T
	HasMore bool
}
