// Metro turns a required asset into a number.
module.exports = 1;
